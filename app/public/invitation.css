/* The invitation that the server writes into the page. It stands in for the app's own screen until that has loaded. */
#invitation,
#invitation * {
  box-sizing: border-box;
  margin: 0;
}
#invitation {
  position: absolute;
  inset: 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  max-width: 480px;
  margin: auto;
  padding: 16px 20px 80px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  background:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 390 520'%3E%3Cpath fill='%23331C68' d='M0 232 38 204 66 216 124 170 152 200 190 192 238 226 284 202 320 228 354 204 390 218V320H0Z'/%3E%3Cpath fill='%23231250' d='M0 254 46 230 92 250 150 234 206 264 262 246 322 262 390 240V320H0Z'/%3E%3Cpath fill='%230D0626' d='M0 282C50 262 104 266 160 280S290 290 390 268V520H0Z'/%3E%3C/svg%3E")
      top / 100% auto no-repeat,
    radial-gradient(circle at 82% 222px, #b0500f 14px, #772f21 55px, #772f2173 126px, #772f2100 230px),
    linear-gradient(#0b0626, #1b0e45 120px, #3a1a62 240px, #140a35 320px, #0d0626 420px);
  color: #f5f0ff;
  font:
    1rem/1.625 Inter-Regular,
    system-ui,
    sans-serif;
}
#invitation header {
  margin-top: auto;
  padding: 16px 0 24px;
  text-align: center;
}
#invitation header p,
#invitation label,
#invitation b {
  font:
    0.75rem/1.33 Inter-SemiBold,
    system-ui,
    sans-serif;
  letter-spacing: 1.3px;
  text-transform: uppercase;
}
#invitation h1 {
  margin: 4px 0;
  font:
    min(2.25rem, 48px)/1.22 PlayfairDisplay-Bold,
    Georgia,
    serif;
  font-variant-numeric: lining-nums;
}
#invitation h1.long {
  font-size: 1.5rem;
}
#invitation em {
  font:
    1.125rem/1.4 PlayfairDisplay-BoldItalic,
    Georgia,
    serif;
  font-variant-numeric: lining-nums;
}
#invitation section {
  margin-bottom: auto;
  padding: 20px;
  border: 1px solid #f4a42959;
  border-radius: 24px;
  background: #30203ce6;
}
#invitation section > :not(:last-child) {
  margin-bottom: 16px;
  padding: 0 0 16px;
  border-bottom: 1px solid #ffffff14;
}
#invitation section p,
#invitation small {
  display: block;
  color: #c5b8e0;
  white-space: pre-line;
}
#invitation small {
  font-size: 0.875rem;
  line-height: 1.5;
}
#invitation li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 4px 0;
}
#invitation b {
  flex: none;
  padding: 6px 12px;
  border-radius: 999px;
  background: #f4a4291f;
  color: #f4a429;
  font-size: 0.875rem;
  letter-spacing: 0;
}
#invitation footer {
  display: grid;
  gap: 12px;
  padding-top: 16px;
  text-align: center;
}
#invitation input {
  position: absolute;
  opacity: 0;
}
#invitation span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 24px;
  border: 1px solid #f4a42959;
  border-radius: 999px;
  color: #f4a429;
  font-size: 0.875rem;
  cursor: pointer;
}
#invitation [value='up'] + span {
  background: linear-gradient(90deg, #f4a429, #ffd700);
  color: #2d1b69;
}
#invitation :focus-visible + span {
  outline: 2px solid #f5f0ff;
  outline-offset: 2px;
}
/* A spinner shows that his tap was taken. */
#invitation :checked + span::before {
  content: '';
  padding: 7px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: waiting 1s linear infinite;
}
@keyframes waiting {
  to {
    transform: rotate(1turn);
  }
}
