.consent {
  max-width: 420px;
  margin: 24px auto;
}

.consent h1 {
  font-size: 24px;
  line-height: 1.2;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.controls h2 {
  flex: 1 1 auto;
}

.event {
  border-left: 6px solid #1a63d8;
}

.button,
input {
  box-sizing: border-box;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid #7b828a;
  border-radius: 22px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

.button {
  cursor: pointer;
}

.button.primary {
  border-color: #1a63d8;
  background: #1a63d8;
  color: #fff;
}
