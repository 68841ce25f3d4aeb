{% load back_office %}
<ul class="item-list">
  {% for item in items %}
    <li>
      <a href="{{ item|item_url:page_name }}">{{ item }}</a>
      {% if not has_one_section %}<span class="hint">{{ item.get_section_display }}</span>
      {% elif item.status != "published" %}<span class="badge {{ item.status }}">{{ item.status_label }}</span>{% endif %}
    </li>
  {% empty %}
    <li class="hint">{{ empty_text }}</li>
  {% endfor %}
</ul>
