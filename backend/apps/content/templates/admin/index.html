{% extends "admin/index.html" %}
{% load back_office %}

{% block coltype %}flex{% endblock %}
{% block nav-sidebar %}{% include "admin/nav_sidebar.html" %}{% endblock %}
{% block content %}{% render_dashboard %}{% endblock %}
{% block sidebar %}{% endblock %}
