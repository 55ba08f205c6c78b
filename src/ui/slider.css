.slider {
  appearance: none;
  width: 100%;
  margin: 0;
  background: var(--track) center / 100% 4px no-repeat;
  border-radius: 10px;
  cursor: pointer;
  touch-action: pan-y;
}

.slider:disabled {
  opacity: 0.45;
  cursor: default;
}

/* A browser drops a whole rule that names another vendor's pseudo-element. */
.slider::-webkit-slider-thumb {
  appearance: none;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: currentColor;
}

.slider::-moz-range-thumb {
  width: 22px;
  height: 22px;
  border: 0;
  border-radius: 50%;
  background: currentColor;
}
