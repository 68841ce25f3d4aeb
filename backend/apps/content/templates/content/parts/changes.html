{% for change in changes %}
  <section class="card">
    <h2>{% if has_titles %}{{ change.title }} <span class="badge">{{ change.section.label }}</span>{% else %}Ce qui change{% endif %}</h2>
    {% if change.is_removed %}
      <p class="notice warning">Ce contenu est retiré de l’application.</p>
    {% else %}
      <table class="changes">
        <thead>
          <tr>
            <th scope="col">Champ</th>
            {% if not change.is_added %}<th scope="col">Avant</th>{% endif %}
            <th scope="col">{% if change.is_added %}Nouveau contenu{% else %}Après{% endif %}</th>
          </tr>
        </thead>
        <tbody>
          {% for field in change.fields %}
            <tr>
              <th scope="row">{{ field.label }}</th>
              {% if not change.is_added %}
                <td>{% for text, is_changed in field.before %}{% if is_changed and text %}<del>{{ text }}</del>{% else %}{{ text }}{% endif %}{% endfor %}</td>
              {% endif %}
              <td>{% for text, is_changed in field.after %}{% if is_changed and text and not change.is_added %}<ins>{{ text }}</ins>{% else %}{{ text }}{% endif %}{% endfor %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% endif %}
  </section>
{% endfor %}
