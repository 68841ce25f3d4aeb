{% extends "admin/base_site.html" %}
{% load admin_urls static %}

{% block extrahead %}
  {{ block.super }}
  <script src="{% static 'content/editing.js' %}" defer></script>
{% endblock %}

{% block breadcrumbs %}
  <div class="breadcrumbs">
    <a href="{% url 'admin:index' %}">Accueil</a> ›
    <a href="{% url opts|admin_urlname:'changelist' %}">{{ opts.verbose_name_plural|capfirst }}</a> ›
    {{ title|truncatewords:12 }}
  </div>
{% endblock %}

{% block content %}
  <div class="page">
    {% if item %}
      <p class="item-status">
        <span class="badge {{ item.status }}">{{ item.status_label }}</span>
        <code>{{ item.slug }}</code>
        {% if item.edited_by %}<span>Modifié par {{ item.edited_by }}</span>{% endif %}
        {% if item.reviewed_by %}<span>Relu par {{ item.reviewed_by }}</span>{% endif %}
      </p>
      <nav class="tabs" aria-label="Onglets">
        {% for tab in tabs %}
          <a href="{{ tab.url }}"{% if tab.is_current %} aria-current="page"{% endif %}>{{ tab.title }}</a>
        {% endfor %}
      </nav>
    {% endif %}
    {% block page %}{% endblock %}
  </div>
{% endblock %}
