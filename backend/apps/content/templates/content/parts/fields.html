{{ form.non_field_errors }}
{% for field in form %}
  <div class="field {{ field.widget_type }}" data-name="{{ field.name }}">
    {{ field.label_tag }}
    {% if field.help_text %}<p class="hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
    {{ field }}
    {{ field.errors }}
  </div>
{% endfor %}
