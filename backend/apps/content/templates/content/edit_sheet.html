{% extends "content/edit.html" %}

{% block forms %}
  <div class="with-aside">
    <div>{{ block.super }}</div>
    <aside class="card" aria-label="Aperçu">
      <h2>Aperçu</h2>
      <div class="sheet" tabindex="0">{{ preview }}</div>
    </aside>
  </div>
{% endblock %}

{% block actions %}<button type="submit" name="preview">Actualiser l’aperçu</button>{% endblock %}
