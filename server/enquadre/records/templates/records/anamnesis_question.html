{% load i18n %}
{% if field.use_fieldset %}
  <fieldset class="field" id="question-{{ field.name }}">
    <legend>{{ field.label }}</legend>
    {% for option in field %}<label class="option">{{ option.tag }} {{ option.choice_label }}</label>{% endfor %}
    {{ field.errors }}
  </fieldset>
{% else %}
  <div class="field" id="question-{{ field.name }}">
    <label for="{{ field.id_for_label }}">
      {{ field.label }}
      {% if field.field.required %}<span class="required-mark">{% translate "(required)" %}</span>{% endif %}
    </label>
    {{ field }}
    {{ field.errors }}
  </div>
{% endif %}
