{% extends "content/edit.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'admin/css/widgets.css' %}">
{% endblock %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% url 'admin:jsi18n' %}"></script>
  {{ page_forms.form.media }}
{% endblock %}

{% block forms %}
  <div class="with-aside">
    <div>{{ block.super }}</div>
    <aside class="card" aria-label="Aperçu">
      <h2>Aperçu</h2>
      <div class="sheet" tabindex="0">{{ preview }}</div>
    </aside>
  </div>
{% endblock %}

{% block actions %}<button type="submit" name="preview">Actualiser l’aperçu</button>{% endblock %}
