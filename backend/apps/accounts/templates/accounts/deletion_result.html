{% extends "accounts/deletion_base.html" %}

{% block content %}
  {% if is_deleted %}
    <h1>Votre compte est supprimé</h1>
    <p>Vous avez un abonnement ? Pensez à le résilier dans votre magasin d’applications.</p>
  {% else %}
    <h1>Aucun compte à supprimer</h1>
    <p>Aucun compte Pécule n’utilise cette adresse.</p>
  {% endif %}
{% endblock %}
