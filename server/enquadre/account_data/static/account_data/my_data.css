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

.button.plain {
  background: none;
  color: var(--text);
}

progress {
  width: 100%;
  height: 18px;
  margin-top: 8px;
  border: 0;
  background: rgb(128 128 128 / 25%);
  appearance: none;
  mask: repeating-linear-gradient(90deg, black 0 4px, transparent 4px 10px);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--accent-mark);
}

progress::-moz-progress-bar {
  background: var(--accent-mark);
}
