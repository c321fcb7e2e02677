.document {
  padding: 24px 20px;
}

.document h3 {
  margin: 24px 0 0;
  font-size: 13px;
  line-height: 18px;
  letter-spacing: 0.5px;
}

.document p {
  margin: 10px 0;
}

.document footer {
  display: grid;
  gap: 2px;
  margin-top: 24px;
  padding-top: 16px;
  border-top: 1px dotted var(--field-border);
  text-align: center;
}

.clause {
  margin: 24px 0;
  padding-left: 12px;
  border-left: 3px solid var(--accent-mark);
}

.notice,
small {
  font-size: 14px;
  line-height: 19px;
}

legend {
  margin-bottom: 4px;
  padding: 0;
}

summary {
  margin-top: 8px;
  padding: 11px 0;
  font-weight: 600;
  text-align: center;
  list-style: none;
  cursor: pointer;
}
