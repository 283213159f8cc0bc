.pager-track {
  position: absolute;
  inset: 0;
  display: flex;
  overflow-y: hidden;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.pager-page {
  display: grid;
  flex: 0 0 100%;
  grid-template: 100% / 100%;
  overflow: hidden;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}
