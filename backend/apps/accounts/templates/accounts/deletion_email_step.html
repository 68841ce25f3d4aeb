{% extends "accounts/deletion_base.html" %}

{% block content %}
  <h1>Supprimer mon compte</h1>
  <ul>
    <li>Votre adresse e-mail et vos connexions sont effacées tout de suite.</li>
    <li>Un abonnement continue tant que vous ne le résiliez pas dans votre magasin d’applications.</li>
    <li>Nous gardons la référence de vos achats, sans votre adresse, pour que vous puissiez les restaurer.</li>
    <li>Votre dossier est sur votre téléphone. Effacez-le depuis « Mon dossier », dans l’application.</li>
  </ul>
  <form method="post" novalidate>
    {% csrf_token %}
    {{ form.email.as_field_group }}
    <button>Recevoir un code</button>
  </form>
{% endblock %}
