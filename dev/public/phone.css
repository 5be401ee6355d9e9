html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root,
.phone-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
.phone-app {
  position: relative;
}
/* A phone's text field grows with its text. */
.phone-app textarea {
  field-sizing: content;
}

.phone-drawer,
.phone-picker {
  font:
    13px system-ui,
    sans-serif;
  color: #fff;
  background: #332922;
}
.phone-drawer summary {
  height: 24px;
  line-height: 24px;
  text-align: center;
  cursor: pointer;
}
.phone-drawer .panel {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-height: 36vh;
  padding: 8px;
  overflow: auto;
}
.phone-drawer fieldset {
  display: flex;
  flex: 1 1 280px;
  flex-wrap: wrap;
  align-content: start;
  align-items: center;
  gap: 8px;
  min-width: 0;
  border: 1px solid #84705f;
  border-radius: 8px;
}
.phone-drawer a {
  color: #f3d9dc;
}
.phone-drawer button,
.phone-drawer select {
  min-height: 28px;
}

.phone-assets {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  width: 100%;
}
.phone-assets button {
  width: 72px;
  height: 72px;
  padding: 0;
  border: 3px solid transparent;
  background: #554339;
  color: #fff;
}
.phone-assets button[aria-pressed="true"] {
  border-color: #ffe25c;
}
.phone-assets img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.phone-picker {
  width: 520px;
  border: 0;
  border-radius: 12px;
  box-sizing: border-box;
}
.phone-picker .phone-assets {
  max-height: 55vh;
  overflow: auto;
}
.phone-picker form {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}
.phone-picker form button {
  flex: 1;
  min-height: 56px;
  font-size: 16px;
}

.phone-map {
  position: absolute;
  inset: 0;
  margin: 0;
  padding: 0;
  list-style: none;
}
.phone-map.has-tiles {
  background:
    repeating-linear-gradient(28deg, transparent 0 70px, #f4f7ef 70px 75px),
    repeating-linear-gradient(118deg, #dcebd5 0 96px, #f4f7ef 96px 100px);
}
.phone-map li {
  position: absolute;
  translate: -50% -50%;
}
.phone-map button {
  width: 56px;
  height: 56px;
  padding: 0;
  border: 3px solid #fff;
  border-radius: 50%;
  font: 16px Inter_600SemiBold;
  color: #fff;
  background: #ae5a63;
  cursor: pointer;
}
.phone-map button[aria-pressed="true"] {
  background: #332922;
}
