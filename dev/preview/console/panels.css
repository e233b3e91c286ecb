small {
  font-size: 13px;
  font-weight: 400;
  font-variant-numeric: tabular-nums;
  color: var(--muted);
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: -2px;
}
button {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: 40px;
  padding: 0 14px;
  font: inherit;
  font-size: 14px;
  font-weight: 600;
  color: inherit;
  white-space: nowrap;
  background: var(--hairline);
  border: 0;
  border-radius: 99px;
  cursor: pointer;
}
button:hover:enabled {
  filter: brightness(1.2);
}
button:active,
button:disabled {
  opacity: 0.45;
}
button:disabled {
  cursor: default;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px 16px;
  background: var(--card);
  border-radius: 16px;
}
.panel-head {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  justify-content: space-between;
}
.panel h2 {
  display: flex;
  gap: 8px;
  font-size: 16px;
}
.panel h2 .glyph {
  color: var(--brand);
}
.panel [role='alert'] {
  padding: 8px 12px;
  color: var(--bad);
  background: var(--badGround);
  border-radius: 8px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.actions > span {
  width: 116px;
  font-size: 14px;
}
.actions button {
  flex: 1;
}

.logins {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(116px, 1fr));
  gap: 8px;
}
.logins button {
  flex-direction: column;
  gap: 0;
  padding: 8px 0;
  background: var(--page);
  border: 2px solid var(--hairline);
  border-radius: 12px;
}
.logins .glyph {
  margin-bottom: 2px;
  font-size: 24px;
}
.logins [aria-pressed='true'] {
  color: var(--accent);
  background: var(--tint);
  border-color: var(--brand);
}

.panel:has(.mails) {
  flex: 1;
  min-height: 120px;
}
.mails {
  flex: 1 1 0;
  padding: 0;
  overflow-y: auto;
}
.mails li {
  display: flex;
  gap: 12px;
  align-items: start;
  padding-block: 10px;
  border-top: 1px solid var(--hairline);
}
.mails .no-mail {
  align-items: center;
  justify-content: center;
  height: 100%;
  color: var(--muted);
  text-align: center;
}
.mails details {
  flex: 1;
  overflow-wrap: anywhere;
}
.mails summary {
  display: grid;
  justify-items: start;
  font-weight: 600;
  cursor: pointer;
}
.mails details p {
  margin-top: 8px;
  font-size: 14px;
  white-space: pre-wrap;
}
.mails .code {
  font-size: 20px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.12em;
}
.mails li:first-child .code {
  color: var(--onBrand);
  background: var(--brand);
}
