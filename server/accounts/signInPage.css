* {
  box-sizing: border-box;
}

body {
  display: grid;
  place-items: start center;
  margin: 0;
  padding: 12vh 20px 24px;
  background: #211d1d;
  color: #bdb8b8;
  font:
    1rem/1.5 Manrope,
    system-ui,
    sans-serif;
}

main {
  width: 100%;
  max-width: 400px;
  overflow-wrap: anywhere;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.75rem;
  line-height: 1.2;
}

h1,
strong,
label,
input {
  color: #f8f8f8;
}

.product {
  margin: 0 0 8px;
  color: #ffb267;
  font-weight: 700;
}

form {
  display: grid;
  gap: 8px;
  margin: 24px 0;
}

input,
button {
  width: 100%;
  min-height: 52px;
  border-radius: 12px;
  font: inherit;
  font-weight: 700;
}

input {
  padding: 8px 16px;
  border: 1px solid #7d7676;
  background: #1b1b1b;
  font-size: 1.5rem;
  letter-spacing: 0.3em;
}

input[aria-invalid] {
  border-color: #ff8080;
}

button {
  margin-top: 12px;
  border: 0;
  background: #ffb267;
  color: #211d1d;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid #ffb267;
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -1px;
}

#problem {
  margin: 0;
  color: #ff8080;
}

.note {
  font-size: 0.875rem;
}
