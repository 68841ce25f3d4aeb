{% load static %}<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Supprimer mon compte · Pécule</title>
    <link rel="stylesheet" href="{% static 'accounts/deletion.css' %}">
  </head>
  <body>
    <header>Pécule</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
