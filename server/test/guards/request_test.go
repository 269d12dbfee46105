package guards

import (
	"fmt"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"truebite.app/server/test/apitest"
)

type slotKind int

const (
	slotID slotKind = iota
	slotText
	slotNumber
	slotOther
)

// slot is one scalar value of a request, such as "body.answers.questionId".
type slot struct {
	location string
	name     string
	kind     slotKind
}

// request builds a plausible call of one operation from a restaurant's ids.
type request struct {
	operation  operation
	restaurant *restaurant
	// overrides replaces values by slot location.
	overrides map[string]any
	slots     []slot
}

var sampleTexts = map[string]string{
	"email": "someone@example.com", "timezone": "UTC", "packIds": "hygiene", "from": "2027-01-01", "to": "2027-01-31",
}

func listSlots(op operation, source *restaurant) []slot {
	builder := request{operation: op, restaurant: source}
	builder.buildPath()
	builder.buildBody()
	return builder.slots
}

func send(client *apitest.Client, op operation, source *restaurant, overrides map[string]any) apitest.Response {
	builder := request{operation: op, restaurant: source, overrides: overrides}
	if _, isUpload := op.RequestBody.Content["multipart/form-data"]; isUpload {
		return client.Upload(op.method, builder.buildPath(), "questions.txt", []byte("Statement,Answer\nThe patio closes at ten.,TRUE\n"))
	}
	return client.Send(op.method, builder.buildPath(), builder.buildBody())
}

// buildPath leaves out an optional query parameter unless it is overridden.
func (r *request) buildPath() string {
	path, query := r.operation.path, url.Values{}
	for _, parameter := range r.operation.Parameters {
		location := parameter.In + "." + parameter.Name
		value := r.buildValue(location, parameter.Name, parameter.Schema)
		if list, isList := value.([]any); isList {
			value = list[0]
		}
		_, isOverridden := r.overrides[location]
		if parameter.In == "path" {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		} else if parameter.Required || isOverridden {
			query.Set(parameter.Name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func (r *request) buildBody() any {
	if content, hasBody := r.operation.RequestBody.Content["application/json"]; hasBody {
		return r.buildValue("body", "", content.Schema)
	}
	return nil
}

func (r *request) buildValue(location, name string, reference *schema) any {
	valueSchema := r.operation.resolveSchema(reference)
	switch valueSchema.Type {
	case "object":
		object := apitest.Object{}
		for property, propertySchema := range valueSchema.Properties {
			object[property] = r.buildValue(location+"."+property, property, propertySchema)
		}
		return object
	case "array":
		return []any{r.buildValue(location, name, valueSchema.Items)}
	}
	value, kind := r.buildScalar(name, valueSchema)
	r.slots = append(r.slots, slot{location: location, name: name, kind: kind})
	if override, isOverridden := r.overrides[location]; isOverridden {
		return override
	}
	return value
}

func (r *request) buildScalar(name string, valueSchema *schema) (any, slotKind) {
	typeName := fmt.Sprint(valueSchema.Type)
	switch lowerName := strings.ToLower(name); {
	case sampleTexts[name] != "":
		return sampleTexts[name], slotText
	case name == "clientId":
		return uuid.New(), slotOther
	case strings.HasSuffix(lowerName, "id"), strings.HasSuffix(lowerName, "ids"):
		return r.restaurant.getID(name), slotID
	case len(valueSchema.Enum) > 0:
		return valueSchema.Enum[0], slotOther
	case valueSchema.Format == "date-time":
		return apitest.StartTime, slotOther
	case strings.Contains(typeName, "integer"):
		return max(int(valueSchema.Minimum), 1), slotNumber
	case strings.Contains(typeName, "boolean"):
		return true, slotOther
	default:
		return uuid.NewString()[:10], slotText
	}
}
