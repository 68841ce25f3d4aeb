<section class="card rows" data-prefix="{{ formset.prefix }}">
  <h2>{{ formset.row_list.title }}</h2>
  {% if formset.row_list.help_text %}<p class="hint">{{ formset.row_list.help_text }}</p>{% endif %}
  {{ formset.management_form }}
  {{ formset.non_form_errors }}
  {% for form in formset %}
    <div class="row fields">{% include "content/parts/fields.html" %}</div>
  {% endfor %}
  <template>
    <div class="row fields">{% include "content/parts/fields.html" with form=formset.empty_form %}</div>
  </template>
  <button type="button" data-adds-row>{{ formset.row_list.add_label }}</button>
</section>
