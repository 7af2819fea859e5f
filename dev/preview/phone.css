@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('../../app/src/assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../app/src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../app/src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone shows no scroll bars, and no ring round the box that is being typed in. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A finger on the chart scrolls it, as on a phone, and a pinch goes to the app. */
* {
  touch-action: pan-x pan-y !important;
}

/* The picker library draws a bare <select> in a browser, and a styled box on a phone. */
select {
  height: 48px;
  border: 0;
  background: none;
  color: #7c8588;
  font: 17px PlusJakartaSans-SemiBold !important;
}
