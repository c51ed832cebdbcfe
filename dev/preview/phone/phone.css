body {
  display: flex;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  /* A phone positions glyphs at fractions of a pixel, without hinting. */
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

#phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

/* A field draws its own focus border, and has no intrinsic minimum width. */
#phone :is(input, textarea) {
  outline: none;
}

:where(#phone) input {
  min-width: 0;
}

/* A multiline field grows with its text. */
#phone textarea {
  field-sizing: content;
}

#phone * {
  scrollbar-width: none;
}

/*
 * A covered screen keeps its size. With the navigator's `display: none`, a
 * FlashList measures its rows as 0 high and mounts hundreds of them.
 */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is not drawn. The navigator only moves it to the back. */
#phone [style*='z-index: -1']:has(> [aria-hidden='true']) {
  visibility: hidden;
}

.keyboard {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  place-items: center;
  background: #d3d5dd;
  color: #252233;
  font: 14px Commissioner-Medium;
}

.gradient {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.date-input {
  padding: 14px;
  border: 1px solid #8e8e98;
  border-radius: 12px;
  font: 16px Commissioner-Regular;
}

/* The panel renders only in a wide window. */
body:has(#panel > *) {
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dadbe4;

  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border-radius: 44px;
    box-shadow:
      0 0 0 10px #252233,
      0 24px 60px #25223359;
  }
}
