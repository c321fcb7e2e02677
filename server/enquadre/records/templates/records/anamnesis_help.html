{% load i18n %}
{% include "patient_links/crisis_numbers.html" %}
<p class="secondary">
  {% translate "Answers are not read right away. Outside Brazil, call the local emergency number." %}
</p>
