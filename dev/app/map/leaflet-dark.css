.leaflet-container .leaflet-control.leaflet-control-attribution {
  background: #121212;
  color: #a1a1aa;
  font-size: 10px;
  margin: 0 20px 6px 0;
  border-radius: 8px;
}
