package api

import (
	_ "embed"
	"html/template"
	"net/url"
	"regexp"

	"github.com/gofiber/fiber/v3"

	"truebite.app/server/internal/model"
)

// Mail and chat apps do not make truebite:// links tappable, so invites and
// magic links point at these pages, which open the app. They read and change no data.
const (
	joinLinkPath   = "/open/join/"
	signInLinkPath = "/open/sign-in"
)

//go:embed app_link.html
var appLinkSource string

var appLinkTemplate = template.Must(template.New("app_link").Parse(appLinkSource))

var appLinkCodePattern = regexp.MustCompile(`^[0-9A-Za-z]{6}$`)

type appLinkPage struct {
	Link      template.URL
	Code      string
	IsSpanish bool
}

func registerAppLinks(server *fiber.App) {
	server.Get(joinLinkPath+":code", func(c fiber.Ctx) error {
		code := c.Params("code")
		return renderAppLink(c, "join/"+url.PathEscape(code), code)
	})
	server.Get(signInLinkPath, func(c fiber.Ctx) error {
		code := c.Query("code")
		return renderAppLink(c, "sign-in?"+url.Values{"email": {c.Query("email")}, "code": {code}}.Encode(), code)
	})
}

// renderAppLink requires escapedPath to be URL-escaped.
func renderAppLink(c fiber.Ctx, escapedPath, code string) error {
	if !appLinkCodePattern.MatchString(code) {
		return fiber.ErrNotFound
	}
	c.Type("html", "utf-8")
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; style-src 'unsafe-inline'")
	return appLinkTemplate.Execute(c, appLinkPage{
		Link:      template.URL("truebite://" + escapedPath), //nolint:gosec // The scheme is constant and the path is escaped.
		Code:      code,
		IsSpanish: parseLanguage(c.Get(fiber.HeaderAcceptLanguage)) == model.Spanish,
	})
}
