.field {
  margin-top: 20px;
  scroll-margin-top: 24px;
}

h2 + .field {
  margin-top: 12px;
}

legend {
  margin-bottom: 6px;
  padding: 0;
}

fieldset.field {
  gap: 0;
}

.field textarea {
  min-height: 74px;
  resize: vertical;
  field-sizing: content;
}

.required-mark {
  color: var(--accent-text);
  font-size: 14px;
}

.banner ul {
  margin: 8px 0 0;
  padding-left: 20px;
}
