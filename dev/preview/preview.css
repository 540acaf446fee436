/* The browser's equivalent of lineBreakStrategyIOS="hangul-word". */
body {
  word-break: keep-all;
}

/* Phones draw scrollbars over the content. */
div:not(.workbench) {
  scrollbar-width: none;
}

.pager-track * {
  touch-action: pan-y;
}

.time-input {
  padding: 24px;
  border: 0;
  border-radius: 16px;
  font: 32px Pretendard-SemiBold;
  text-align: center;
}

.file-dialog {
  width: 300px;
  padding: 8px 0;
  border: 0;
  border-radius: 20px;
  background: #fffdf8;
  color: #1e1610;
  font: 16px Pretendard-SemiBold;
}
.file-dialog::backdrop {
  background: rgb(20 16 13 / 30%);
}
.file-dialog h2 {
  margin: 10px 20px 14px;
  font: 20px Pretendard-Bold;
}
.file-dialog button,
.file-dialog label {
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 12px 20px;
  border: 0;
  border-top: 1px solid #e5dac6;
  background: none;
  color: #1e4f78;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.file-dialog small {
  display: block;
  margin-top: 2px;
  color: #5a4c3e;
  font: 13px Pretendard-Regular;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: safe center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: #6f675e;
  color: #fffdf8;
  font: 14px Pretendard-SemiBold;
}
.workbench iframe {
  flex: none;
  border: 0;
  border-radius: 28px;
}
.controls {
  display: grid;
  gap: 14px;
  width: 190px;
}
.controls h1 {
  margin: 0;
  font: 34px Newsreader-SemiBold;
}
.controls label {
  display: grid;
  gap: 4px;
}
.controls input,
.controls select,
.controls button {
  box-sizing: border-box;
  height: 40px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: #fffdf8;
  color: #1e1610;
  font: inherit;
}
