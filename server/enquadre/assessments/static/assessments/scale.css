.question {
  display: grid;
  gap: 8px;
  min-width: 0;
}

.question.invalid {
  border-color: var(--danger-text);
}

/* Floating makes the legend an ordinary grid item instead of part of the border. */
.question legend {
  float: left;
  display: grid;
  gap: 6px;
  margin-bottom: 4px;
  padding: 0;
  font-size: 18px;
  font-weight: 600;
  line-height: 24px;
}

.question .option {
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--field-border);
  border-radius: 14px;
  cursor: pointer;
}

.question .option:has(:checked) {
  border-color: var(--text);
  box-shadow: 0 0 0 1px var(--text);
  font-weight: 600;
}

/* The browser scrolls to the first unanswered radio; this keeps its question in view. */
.question input {
  scroll-margin-top: 240px;
}

.question .banner {
  margin: 8px 0 0;
}

.position {
  color: var(--accent-text);
  font-size: 12px;
  line-height: 16px;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}

.stem,
.safety-note,
.credit {
  margin: 0;
  color: var(--text-secondary);
  font-size: 14px;
  font-weight: 400;
  line-height: 19px;
}

.credit {
  margin-top: 24px;
  font-size: 12px;
  line-height: 16px;
}
