{% extends "content/page.html" %}

{% block extrahead %}
  {{ block.super }}
  {% if not release.activated_at %}<meta http-equiv="refresh" content="3">{% endif %}
{% endblock %}

{% block page %}
  {% if not release.activated_at %}
    <form method="post" class="notice warning">
      {% csrf_token %}
      <p>Cette version attend sa mise en ligne. La précédente reste servie jusque-là.</p>
      <button>Mettre en ligne sans attendre</button>
    </form>
  {% elif is_active %}
    <p class="notice success">Cette version est en ligne. Les applications ouvertes la reçoivent dans la minute.</p>
  {% endif %}
  <section class="card">
    <h2>{{ release.reason }}</h2>
    <p class="hint">Publiée le {{ release.published_at }}{% if release.author %} par {{ release.author }}{% endif %}.</p>
    {% if is_active and previous %}
      <a class="secondary" href="{% url 'admin:content_contentrelease_restore' previous.id %}">Revenir à la version précédente</a>
    {% elif release.activated_at and not is_active %}
      <a class="secondary" href="{% url 'admin:content_contentrelease_restore' release.id %}">Revenir à cette version</a>
    {% endif %}
  </section>
  {% if changes %}{% include "content/parts/changes.html" with has_titles=True %}{% endif %}
{% endblock %}
