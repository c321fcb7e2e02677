.layout {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.chat,
.chats {
  height: 78vh;
  border-radius: 18px;
  overflow: auto;
}

.chat {
  display: flex;
  flex: 2 1 340px;
  flex-direction: column;
  background: #efe7dd;
}

.chat h1 {
  margin: 0;
  padding: 14px 16px;
  background: #075e54;
  color: #fff;
  font-size: 17px;
}

.chat h1 span {
  font-size: 13px;
  font-weight: 400;
}

.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 8px;
  padding: 16px;
  overflow: auto;
}

.message {
  align-self: flex-start;
  max-width: min(85%, 380px);
  border-radius: 10px;
  background: #fff;
  overflow-wrap: anywhere;
}

.message.from-patient {
  align-self: flex-end;
  background: #d9fdd3;
}

.message p {
  margin: 8px 12px;
}

.message a,
.message button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 11px;
  border: 0;
  border-top: 1px solid #e1e6ea;
  background: none;
  color: #026aa7;
  font: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

time {
  display: block;
  color: #4f565e;
  font-size: 12px;
}

.composer {
  display: flex;
  gap: 8px;
  padding: 10px;
}

.composer input,
.composer button {
  padding: 11px 16px;
  border: 0;
  border-radius: 22px;
  font: inherit;
}

.composer input {
  flex: 1;
  min-width: 0;
}

.composer button {
  background: #075e54;
  color: #fff;
}

.chats {
  flex: 1 1 220px;
  margin: 0;
  padding: 0;
  background: #f6f8f9;
  list-style: none;
}

.chats a {
  display: block;
  padding: 10px 16px;
  color: inherit;
  text-decoration: none;
}

.chats a[aria-current] {
  background: #d9fdd3;
}
