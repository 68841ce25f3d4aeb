{% extends "content/page.html" %}

{% block page %}
  {% if changes %}
    {% include "content/parts/changes.html" with has_titles=True %}
    {% include "content/parts/preview.html" %}
    {% include "content/parts/reason.html" with button_label="Publier maintenant" %}
  {% else %}
    <p class="card">Rien à publier. Un brouillon apparaît ici une fois relu par une autre personne.</p>
  {% endif %}
  {% if drafts %}
    <section class="card">
      <h2>Brouillons non relus, laissés de côté</h2>
      {% include "content/parts/item_list.html" with items=drafts page_name="review" %}
    </section>
  {% endif %}
{% endblock %}
