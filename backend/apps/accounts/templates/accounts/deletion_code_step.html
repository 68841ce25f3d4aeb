{% extends "accounts/deletion_base.html" %}

{% block content %}
  <h1>Confirmer la suppression</h1>
  <p>Nous avons envoyé un code à <strong>{{ form.email.value }}</strong>. La suppression est définitive.</p>
  <form method="post" novalidate>
    {% csrf_token %}
    {{ form.email.as_hidden }}
    {{ form.form_id }}
    {{ form.code.as_field_group }}
    <button class="danger">Supprimer mon compte</button>
  </form>
  <p><a href="{{ request.path }}">Demander un nouveau code</a></p>
{% endblock %}
