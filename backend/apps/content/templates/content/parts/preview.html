{% if preview.errors %}
  <section class="card">
    <h2>À corriger avant de publier</h2>
    {% for error in preview.errors %}
      <div class="notice error">
        <strong>{% if error.url %}<a href="{{ error.url }}">{{ error.location }}</a>{% else %}{{ error.location }}{% endif %}</strong>
        <p>{{ error.cause }}</p>
        {% for label, text in error.hints.items %}<p>{{ label }} : <code>{{ text }}</code></p>{% endfor %}
      </div>
    {% endfor %}
  </section>
{% else %}
  <p class="notice success">Les règles sont valides et tous les cas de test réussissent.</p>
{% endif %}
{% for date, result_changes in preview.result_changes.items %}
  <section class="card">
    <h2>Effet sur les foyers types au {{ date|date }}</h2>
    {% if result_changes %}
      <table class="results">
        <thead>
          <tr><th scope="col">Foyer</th><th scope="col">Aide</th><th scope="col">Avant</th><th scope="col">Après</th></tr>
        </thead>
        <tbody>
          {% for change in result_changes %}
            <tr>
              <td>{% ifchanged %}{{ change.household }}{% endifchanged %}</td>
              <td>{{ change.benefit }}</td>
              <td>{{ change.before }}</td>
              <td><strong>{{ change.after }}</strong></td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      <p>Aucun résultat ne change pour les foyers types à cette date.</p>
    {% endif %}
  </section>
{% endfor %}
