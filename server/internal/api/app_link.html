<!DOCTYPE html>
<html lang="{{if .IsSpanish}}es{{else}}en{{end}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Truebite</title>
<style>
  body { margin: 0; padding: 64px 24px; background: #F3F4F6; color: #111827; font: 16px system-ui, sans-serif; text-align: center; }
  main { max-width: 320px; margin: auto; }
  a { display: block; margin: 32px 0; padding: 16px; border-radius: 12px; background: #0066DB; color: #FFF; font-weight: 600; text-decoration: none; }
  strong { font-size: 32px; letter-spacing: 6px; }
</style>
<main>
  <h1>Truebite</h1>
  <a href="{{.Link}}">{{if .IsSpanish}}Abrir la app{{else}}Open the app{{end}}</a>
  <p>{{if .IsSpanish}}¿No se abre? Instala Truebite en tu teléfono y escribe este código:{{else}}Nothing happens? Install Truebite on your phone and enter this code:{{end}}</p>
  <strong>{{.Code}}</strong>
</main>
</html>
