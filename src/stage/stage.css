body {
  margin: 0;
  overflow: hidden;
}

canvas {
  position: fixed;
  width: 100%;
  height: 100%;
}
