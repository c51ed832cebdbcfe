.panel {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 380px;
  height: min(864px, 100dvh - 28px);
  overflow-y: auto;
  scrollbar-width: thin;
  color: #252233;
  font:
    14px/20px Commissioner-Regular,
    sans-serif;

  header,
  label,
  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  img {
    width: 36px;
  }

  h1 {
    flex: 1;
    margin: 0;
    font: 18px Commissioner-Bold;
  }

  section,
  details {
    padding: 14px 16px;
    border-radius: 16px;
    background: #fff;
  }

  summary {
    font-family: Commissioner-SemiBold;
    cursor: pointer;
  }

  label,
  li,
  details > p {
    margin-top: 8px;
  }

  ul {
    margin: 0;
    padding: 0;
  }

  p {
    margin: 0;
    color: #63676f;
    font-size: 13px;
  }

  p[role='alert'] {
    color: #be2b37;
  }

  button,
  input,
  select {
    flex: none;
    box-sizing: border-box;
    height: 32px;
    padding: 0 10px;
    border: 0;
    border-radius: 10px;
    background: #eef1f2;
    color: inherit;
    font: 13px Commissioner-Medium;
  }

  input,
  select {
    width: 190px;
  }

  button {
    cursor: pointer;

    &:hover {
      opacity: 0.8;
    }

    &:disabled {
      opacity: 0.5;
      cursor: progress;
    }
  }

  header button {
    background: #fff;
  }

  .actions {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;

    button {
      height: 38px;
    }

    button:first-child {
      background: #252233;
      color: #fff;
    }

    p {
      grid-column: 1 / -1;
    }
  }
}
