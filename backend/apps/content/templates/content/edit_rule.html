{% extends "content/edit.html" %}

{% block forms %}
  <div class="with-aside">
    <section class="card">
      <h2>{% if rule_name %}Règle <code>{{ rule_name }}</code>{% else %}Nouvelle règle{% endif %}</h2>
      <div class="fields">{% include "content/parts/fields.html" %}</div>
    </section>
    <aside class="card" aria-label="Aide">
      <h2>Écrire une formule</h2>
      <div class="field">
        <label for="name-search">Chercher une réponse, un barème ou une règle</label>
        <input id="name-search" type="search" list="names" data-inserts-into="id_formula">
        <p class="hint">Le choix s’ajoute à la formule.</p>
        <datalist id="names">
          {% for name, label in labels %}<option value="{{ name }}">{{ label }}</option>{% endfor %}
        </datalist>
      </div>
      <ul class="hint">
        <li>Un calcul tient sur une ligne, avec <code>+ - * /</code> et <code>&lt; &lt;= == != &gt;= &gt;</code>.</li>
        <li>Un nombre s’écrit avec un point : <code>12.0</code>.</li>
        <li>Un montant fixé par la loi va dans un barème.</li>
        <li>Fonctions : <code>min(a, b)</code>, <code>max(a, b)</code>, <code>floor(a)</code>, <code>round(a)</code>, <code>count(liste)</code>.</li>
        <li>Décalez les lignes sous leur titre :</li>
      </ul>
<pre>Toutes ces conditions :
    condition
    Une de ces conditions :
        condition
        condition

Si : condition
Alors : calcul
Sinon : calcul

Valeur : calcul
Si inconnu : 0.0

Cas non calculé : phrase
Décidé par l’organisme : phrase</pre>
    </aside>
  </div>
{% endblock %}

{% block actions %}
  {% if rule_name %}
    <button type="submit" name="delete" class="danger" data-confirmation="Supprimer cette règle du brouillon ?">Supprimer la règle</button>
  {% endif %}
{% endblock %}
