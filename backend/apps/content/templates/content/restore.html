{% extends "content/page.html" %}

{% block page %}
  {% if changes %}
    <p class="notice warning">Tout le contenu en ligne revient à cette version. Les modifications annulées sont gardées en brouillon.</p>
    {% include "content/parts/changes.html" with has_titles=True %}
    {% include "content/parts/preview.html" %}
    {% include "content/parts/reason.html" with button_label="Rétablir cette version" %}
  {% else %}
    <p class="card">Cette version a le même contenu que la dernière publication.</p>
  {% endif %}
{% endblock %}
