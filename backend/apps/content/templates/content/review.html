{% extends "content/page.html" %}

{% block page %}
  {% if item.status == "published" %}
    <p class="card">Aucune modification n’attend de relecture.</p>
  {% else %}
    {% include "content/parts/changes.html" %}
    {% include "content/parts/preview.html" %}
    {% if other_pending_items %}
      <p class="hint">Ces vérifications incluent aussi : {{ other_pending_items|join:", " }}.</p>
    {% endif %}
  {% endif %}
  {% if sheet_preview %}
    <section class="card">
      <h2>Aperçu</h2>
      <div class="sheet">{{ sheet_preview }}</div>
      <h2>Sources à consulter</h2>
      <ul>
        {% for source in item.data.sources %}
          <li>{% if source.url %}<a href="{{ source.url }}" rel="noreferrer">{{ source.label }}</a>{% else %}{{ source.label }}{% endif %}</li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
  <form method="post" class="action-bar">
    {% csrf_token %}
    <input type="hidden" name="revision" value="{{ revision }}">
    {% if is_own_draft %}
      <span>Une autre personne doit relire ce brouillon.</span>
    {% elif item.status == "draft" %}
      <button name="action" value="approve" class="primary">Valider la relecture</button>
    {% elif item.status == "reviewed" %}
      <a class="primary" href="{% url 'admin:content_contentrelease_publish' %}">Préparer la publication</a>
      <button name="action" value="revoke">Renvoyer en brouillon</button>
    {% elif sheet_preview %}
      <button name="action" value="approve" class="primary">Marquer comme vérifiée aujourd’hui</button>
    {% endif %}
    {% if item.status != "published" %}
      <button name="action" value="discard" class="danger" data-confirmation="Abandonner ces modifications et revenir à la version publiée ?">Abandonner les modifications</button>
    {% elif not item.is_withdrawn %}
      <button name="action" value="withdraw" class="danger" data-confirmation="Demander le retrait ? Il sera relu, puis publié.">Retirer de l’application</button>
    {% else %}
      <span>Pour rétablir ce contenu, ouvrez le premier onglet et enregistrez-le.</span>
    {% endif %}
  </form>
{% endblock %}
