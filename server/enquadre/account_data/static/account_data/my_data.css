.card p,
.card ul {
  margin: 8px 0 0;
}

.card ul {
  padding-left: 20px;
}

.card li + li {
  margin-top: 8px;
}

.card .button.secondary {
  border-color: var(--field-border);
}

.button.danger {
  background: var(--danger-fill);
  color: var(--danger-text);
}

.button.plain {
  background: none;
  color: var(--text);
}

progress {
  width: 100%;
  height: 24px;
  margin-top: 8px;
  accent-color: var(--accent-mark);
}
