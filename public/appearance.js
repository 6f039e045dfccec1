// Runs before the first paint, so that a chosen Dark never starts with a light flash.
document.documentElement.style.colorScheme =
  /"appearance":"(light|dark)"/.exec(localStorage.getItem("shutterday.settings"))?.[1] ?? "";
