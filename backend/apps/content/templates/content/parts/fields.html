{{ form.non_field_errors }}
{% for field in form %}
  <div class="field {{ field.widget_type }}" data-name="{{ field.name }}">
    {% if field.use_fieldset %}<fieldset>{{ field.legend_tag }}{% else %}{{ field.label_tag }}{% endif %}
    {% if field.help_text %}<p class="hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
    {{ field }}
    {{ field.errors }}
    {% if field.use_fieldset %}</fieldset>{% endif %}
  </div>
{% endfor %}
