{% extends "content/edit.html" %}

{% block forms %}
  {% for formset in page_forms.formsets %}{% include "content/parts/rows.html" %}{% endfor %}
  <section class="card fields">{% include "content/parts/fields.html" with form=page_forms.form %}</section>
{% endblock %}
