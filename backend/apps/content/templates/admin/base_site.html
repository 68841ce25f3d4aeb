{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="icon" href="{% static 'content/logo.svg' %}">
{% endblock %}

{# The last stylesheet block: pages replace `extrastyle`, and add their own sheets to it. #}
{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'content/theme.css' %}">
  <link rel="stylesheet" href="{% static 'content/pages.css' %}">
  <link rel="stylesheet" href="{% static 'content/fields.css' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}"><img src="{% static 'content/logo.svg' %}" alt="">{{ site_header }}</a>
  </div>
{% endblock %}

{% block userlinks %}
  <a href="{% url 'admin:content_contentrelease_publish' %}">Publier</a> /
  {{ block.super }}
{% endblock %}
