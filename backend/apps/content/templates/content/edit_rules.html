{% extends "content/edit.html" %}

{% block forms %}
  {% if item %}
    <section class="card">
      <h2>Règles</h2>
      {% for rule in rules %}
        <article class="rule">
          <header>
            <h3>{{ rule.label }}</h3>
            <code>{{ rule.name }}</code>
            {% if rule.name in item.data.conditions %}<span class="badge reviewed">Condition</span>{% endif %}
            {% if rule.name == item.data.amount %}<span class="badge reviewed">Montant versé</span>{% endif %}
            <a href="{{ rule.url }}" aria-label="Modifier la règle {{ rule.label }}">Modifier</a>
          </header>
          {% for line, parts in rule.lines %}
            <p class="formula" style="--depth: {{ line.depth }}">
              {% if line.heading %}<strong>{{ line.heading }}</strong>{% endif %}
              {% for text, name in parts %}{% if name %}<span class="name" title="{{ name }}">{{ text }}</span>{% else %}{{ text }}{% endif %}{% endfor %}
            </p>
          {% endfor %}
          {% if rule.matchedMessage %}<p class="hint">Si oui : {{ rule.matchedMessage }}</p>{% endif %}
          {% if rule.failedMessage %}<p class="hint">Si non : {{ rule.failedMessage }}</p>{% endif %}
        </article>
      {% endfor %}
      <a class="secondary" href="{{ add_rule_url }}">Ajouter une règle</a>
    </section>
  {% endif %}
  {{ block.super }}
{% endblock %}
