@font-face {
  font-family: Roboto-Regular;
  src: url('../../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../src/assets/fonts/Roboto-Bold.ttf');
}

body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #d0d9de;
}
#root {
  display: flex;
  flex-direction: column;
  width: 100%;
  overflow: clip;
}

/* A desktop window shows the app at the size of a phone. */
@media (min-width: 900px) {
  #root {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    margin: auto;
    border-radius: 24px;
    box-shadow: 0 12px 40px rgb(6 64 63 / 25%);
  }
}

dialog {
  width: 280px;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  font: 14px Roboto-Regular;
  color: #2b2b2b;
}
dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
dialog h2 {
  margin: 4px 0 12px;
  font: 18px Roboto-Medium;
}
dialog button {
  display: block;
  width: 100%;
  padding: 12px 4px;
  border: 0;
  border-top: 1px solid #dce5ea;
  background: none;
  font: 12px/18px Roboto-Regular;
  color: #5b666b;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}
dialog button::first-line {
  font: 16px/22px Roboto-Medium;
  color: #2b2b2b;
}

video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
video[data-torch='true'] {
  filter: brightness(1.3);
}
