/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
