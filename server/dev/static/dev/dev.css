body {
  margin: 0;
  background: #e1e6ea;
  color: #111316;
  font:
    16px/1.45 system-ui,
    sans-serif;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  padding: 14px 16px;
  background: #111316;
}

nav a {
  color: #fff;
  text-decoration: none;
}

main {
  max-width: 960px;
  margin: 0 auto;
  padding: 16px;
}

.card {
  margin: 12px 0;
  padding: 16px;
  border-radius: 18px;
  background: #f6f8f9;
  overflow-wrap: anywhere;
}

.card h2 {
  margin: 0;
  font-size: 18px;
}

.card a {
  color: #a63a00;
}

.secondary {
  color: #4f565e;
  font-size: 14px;
}
