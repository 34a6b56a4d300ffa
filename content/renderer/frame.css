/* A video frame in the light colours of LOOK.md. One CSS pixel is about one point on a phone. */
* {
  box-sizing: border-box;
  margin: 0;
}

main {
  --accent: #00796b;
  --tint: #e0f2f1;
  --line: #e3e8eb;
  display: flex;
  flex-direction: column;
  height: 100vh;
  background: #f5f7f8;
  color: #1e293b;
  font:
    15px/21px Inter,
    sans-serif;
  /* Inter would otherwise draw the x of "2x3" as a multiplication sign. */
  font-variant-ligatures: no-contextual;
}
main.verbal {
  --accent: #0062cc;
  --tint: #e3f2fd;
  font-size: 14px;
  line-height: 19px;
}
main > *,
.working > * {
  flex: none;
}

h1 {
  padding: 8px 12px;
  background: #fff;
  color: var(--accent);
  font-size: 14px;
  line-height: 18px;
  white-space: nowrap;
}
strong,
th {
  font-weight: 600;
}
mark {
  border-radius: 3px;
  background: #ffe8a3;
  color: inherit;
}
u {
  text-underline-offset: 3px;
}
ul,
ol {
  padding-left: 20px;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
}
th,
td {
  padding: 2px 6px;
  text-align: left;
}
td {
  border-top: 1px solid #1e293b22;
}
figure svg {
  display: block;
  margin: auto;
}
figure text {
  font-family: Inter, sans-serif;
}

.progress {
  background: var(--line);
}
.progress div {
  height: 3px;
  background: var(--accent);
}

.problem {
  display: grid;
  gap: 5px;
  margin: 8px 10px;
  padding: 9px 12px;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 2px 8px #0000000f;
}

.working {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
  min-height: 0;
  margin: 0 10px 8px;
}
.line {
  padding: 5px 12px;
  border-radius: 8px;
}
.line:last-child {
  background: var(--tint);
}
.line strong {
  color: var(--accent);
}

.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 8px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: #fff;
}
.badge {
  flex: none;
  width: 22px;
  border-radius: 50%;
  background: #f5f7f8;
  font-size: 12px;
  font-weight: 700;
  line-height: 22px;
  text-align: center;
}
.current.right {
  border-color: #1b7431;
  background: #e8f5e9;
}
.current.wrong {
  border-color: #c82333;
  background: #ffebee;
}
.right .badge {
  background: #1b7431;
  color: #fff;
}
.wrong .badge {
  background: #c82333;
  color: #fff;
}

.answer {
  padding: 8px 12px;
  border: 1px solid #1b7431;
  border-radius: 12px;
  background: #e8f5e9;
  font-size: 17px;
  font-weight: 600;
  line-height: 24px;
}
.answer h2 {
  color: #1b7431;
  font-size: 12px;
  line-height: 16px;
}

.caption {
  display: grid;
  align-content: safe center;
  height: 72px;
  margin: 0 10px 8px;
  padding: 6px 12px;
  border-radius: 12px;
  background: #00695c;
  color: #fff;
  font-size: 15px;
  line-height: 20px;
  text-align: center;
  text-wrap: balance;
}
.caption strong {
  color: #ffd666;
}
