{% if not preview.errors %}
  <form method="post" class="card">
    {% csrf_token %}
    {% if changes_digest %}<input type="hidden" name="changes_digest" value="{{ changes_digest }}">{% endif %}
    <div class="fields">{% include "content/parts/fields.html" %}</div>
    <button class="primary">{{ button_label }}</button>
  </form>
{% endif %}
