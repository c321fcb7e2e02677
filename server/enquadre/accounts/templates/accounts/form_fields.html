{% csrf_token %}
<div class="card">
  {% for field in form %}
    <div class="field">
      <label class="secondary" for="{{ field.id_for_label }}">{{ field.label }}</label>
      {{ field }}
      {{ field.errors }}
      {% if field.help_text and not field.errors %}
        <small class="secondary" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</small>
      {% endif %}
    </div>
  {% endfor %}
</div>
{% for error in form.non_field_errors %}<p class="banner danger" role="alert">{{ error }}</p>{% endfor %}
