{% extends "content/page.html" %}

{% block page %}
  <form method="post" class="editor" novalidate{% if request.method == "POST" %} data-has-changes{% endif %}>
    {% csrf_token %}
    <input type="hidden" name="revision" value="{{ revision }}">
    {% if slug_form %}
      <section class="card fields">{% include "content/parts/fields.html" with form=slug_form %}</section>
    {% endif %}
    {% block forms %}
      {% if page_forms.form.fields %}
        <section class="card fields">{% include "content/parts/fields.html" with form=page_forms.form %}</section>
      {% endif %}
      {% for formset in page_forms.formsets %}{% include "content/parts/rows.html" %}{% endfor %}
    {% endblock %}
    <div class="action-bar">
      <button type="submit" class="primary">Enregistrer le brouillon</button>
      {% block actions %}{% endblock %}
    </div>
  </form>
  {% block after_form %}{% endblock %}
{% endblock %}
