.preview main {
  position: relative;
  display: grid;
  place-content: center;
  min-width: 0;
  overflow: clip;
}

.device {
  --bezel: 10px;
  position: relative;
}
.device.phone {
  --screen-radius: 48px;
}
.device.phone[data-has-home-button='true'] {
  --screen-radius: 14px;
}
.device.round-watch {
  --screen-radius: 999px;
}
.device.rectangular-watch {
  --screen-radius: 32px;
}

.device .case {
  position: relative;
  padding: var(--bezel);
  border-radius: calc(var(--screen-radius) + var(--bezel));
  background: #0b0c0e;
  box-shadow:
    inset 0 0 0 1px #5a616d,
    inset 0 0 0 3px #2b2f36,
    0 20px 50px #0009;
}

/* The crown of a watch, or the side button of a phone. */
.device .case::after {
  content: '';
  position: absolute;
  top: calc(50% - 15px);
  right: -7px;
  z-index: -1;
  width: 10px;
  height: 30px;
  border-radius: 0 4px 4px 0;
  background: repeating-linear-gradient(#5a616d 0 1px, #2b2f36 1px 3px);
}
.device.phone .case::after {
  top: 22%;
  right: -3px;
  height: 11%;
  background: #454b55;
}

.device .strap {
  position: absolute;
  inset: -72px 22%;
  background: linear-gradient(90deg, #30353d, #3b404a 12% 88%, #30353d);
  mask-image: linear-gradient(transparent, #000 24% 76%, transparent);
}

.device .screen {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: clip;
  border-radius: var(--screen-radius);
  background: var(--background);
  user-select: none;
}

/* A device has no scroll bar that takes space, and no focus ring around a text field. */
.device .screen * {
  scrollbar-width: none;
}
.device .screen :is(input, textarea) {
  outline: none;
}

/* The camera and the home indicator, which occupy the safe-area insets. */
.phone[data-has-home-button='false'] .screen::before,
.phone[data-has-home-button='false'] .screen::after {
  content: '';
  z-index: 1;
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 999px;
  pointer-events: none;
}
.phone[data-has-home-button='false'] .screen::before {
  top: 11px;
  width: 112px;
  height: 30px;
  background: #0f1013;
}
.phone[data-has-home-button='false'] .screen::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: var(--text);
}

.device-event {
  position: absolute;
  inset: 20px 0 auto;
  display: grid;
  justify-content: center;
  pointer-events: none;
}
.device-event p {
  margin: 0;
  padding: 12px 22px;
  border-radius: 999px;
  background: var(--rest);
  box-shadow: 0 0 48px var(--rest);
  color: var(--background);
  font: 17px var(--font-semiBold);
  animation: show-device-event 5s forwards;
}

@keyframes show-device-event {
  0%,
  100% {
    opacity: 0;
    translate: 0 -16px;
  }
  4%,
  92% {
    opacity: 1;
    translate: 0;
  }
}
