<div class="page">
  {% if release %}
    {% for pending_release in pending_releases %}
      <p class="notice warning">
        La version <a href="{% url 'admin:content_contentrelease_change' pending_release.id %}">{{ pending_release.version }}</a>
        attend sa mise en ligne.
      </p>
    {% endfor %}
    <section class="hero">
      <div>
        <p>Version en ligne</p>
        <p class="version">{{ release.version }}</p>
        <p>Publiée le {{ release.published_at }}</p>
      </div>
      <a class="primary" href="{% url 'admin:content_contentrelease_publish' %}">Préparer une publication</a>
    </section>
    <div class="dashboard-cards">
      <section class="card">
        <h2>Brouillons à relire <span class="badge">{{ drafts|length }}</span></h2>
        {% include "content/parts/item_list.html" with items=drafts page_name="review" empty_text="Aucun brouillon." %}
      </section>
      <section class="card">
        <h2>Relus, à publier <span class="badge">{{ reviewed_items|length }}</span></h2>
        {% include "content/parts/item_list.html" with items=reviewed_items page_name="review" empty_text="Rien à publier." %}
      </section>
      <section class="card">
        <h2>Barèmes à revaloriser <span class="badge{% if overdue_parameters %} draft{% endif %}">{{ overdue_parameters|length }}</span></h2>
        {% include "content/parts/item_list.html" with items=overdue_parameters page_name="change" has_one_section=True empty_text="Tous les barèmes sont à jour." %}
      </section>
      <section class="card">
        <h2>Fiches à vérifier <span class="badge{% if due_sheets %} draft{% endif %}">{{ due_sheets|length }}</span></h2>
        {% include "content/parts/item_list.html" with items=due_sheets|slice:":8" page_name="review" has_one_section=True empty_text="Toutes les fiches ont été vérifiées depuis moins d’un an." %}
        {% if due_sheets|length > 8 %}
          <a href="{% url 'admin:content_factsheet_changelist' %}?review=due">Voir les {{ due_sheets|length }} fiches</a>
        {% endif %}
      </section>
      {% if templates_without_file %}
        <section class="card">
          <h2>Formulaires sans fichier validé <span class="badge draft">{{ templates_without_file|length }}</span></h2>
          {% include "content/parts/item_list.html" with items=templates_without_file page_name="files" has_one_section=True %}
        </section>
      {% endif %}
    </div>
  {% else %}
    <p class="notice warning">Le contenu initial n’est pas encore importé. Prévenez l’équipe technique.</p>
  {% endif %}
</div>
