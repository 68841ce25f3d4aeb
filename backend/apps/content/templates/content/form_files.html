{% extends "content/page.html" %}

{% block page %}
  {% if not is_served %}
    <p class="notice warning">Aucun fichier n’est servi. L’application propose une fiche de réponses à la place.</p>
  {% endif %}
  {% for entry in files %}
    <section class="card">
      <h2>
        Fichier du {{ entry.file.created_at|date }}
        {% if entry.is_served %}<span class="badge published">En ligne</span>
        {% elif entry.is_pinned %}<span class="badge reviewed">Retenu, pas encore publié</span>
        {% else %}<span class="badge draft">Non servi</span>{% endif %}
      </h2>
      <p><a href="{{ entry.url }}">Télécharger ({{ entry.file.page_count }} page{{ entry.file.page_count|pluralize }})</a></p>
      <p class="hint">Empreinte : <code>{{ entry.file.sha256 }}</code></p>
      {% if entry.missing_names %}
        <p class="notice error">Champs absents de ce fichier : {{ entry.missing_names|join:", " }}. Corrigez les cases à remplir.</p>
      {% else %}
        <p class="notice success">Tous les champs à remplir existent dans ce fichier.</p>
      {% endif %}
      <details>
        <summary>Champs du fichier ({{ entry.file.field_names|length }})</summary>
        <pre>{% for name in entry.file.field_names %}{{ name }}
{% endfor %}</pre>
      </details>
      {% if not entry.is_pinned and not entry.missing_names %}
        <form method="post">
          {% csrf_token %}
          <input type="hidden" name="revision" value="{{ item.revision }}">
          <p class="hint">Ouvrez d’abord le fichier. Les textes placés par coordonnées ne sont pas vérifiés automatiquement.</p>
          <button name="pin" value="{{ entry.file.sha256 }}">Retenir ce fichier</button>
        </form>
      {% endif %}
    </section>
  {% endfor %}
  <form method="post" enctype="multipart/form-data" class="card">
    {% csrf_token %}
    <h2>Ajouter un fichier</h2>
    <div class="fields">{% include "content/parts/fields.html" %}</div>
    <button class="primary">Envoyer le fichier</button>
  </form>
{% endblock %}
