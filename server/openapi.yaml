openapi: 3.1.0
info:
  title: Lashline API
  version: 1.0.0
  description: Each feature's paths and schemas are in openapi/. Another owner's id answers 404.
security:
  - sessionToken: []
paths:
  /health:
    $ref: ./openapi/common.yaml#/paths/health
  /auth/signup:
    $ref: ./openapi/accounts.yaml#/paths/signUp
  /auth/login:
    $ref: ./openapi/accounts.yaml#/paths/logIn
  /auth/logout:
    $ref: ./openapi/accounts.yaml#/paths/logOut
  /auth/password-reset:
    $ref: ./openapi/accounts.yaml#/paths/passwordReset
  /auth/apple/nonce:
    $ref: ./openapi/accounts.yaml#/paths/appleNonce
  /auth/apple:
    $ref: ./openapi/accounts.yaml#/paths/appleSignIn
  /account:
    $ref: ./openapi/accounts.yaml#/paths/account
  /account/export:
    $ref: ./openapi/accounts.yaml#/paths/accountExport
  /media:
    $ref: ./openapi/media.yaml#/paths/mediaUpload
  /media/{id}:
    $ref: ./openapi/media.yaml#/paths/media
  /clients:
    $ref: ./openapi/records.yaml#/paths/clients
  /clients/{id}:
    $ref: ./openapi/records.yaml#/paths/client
  /photos:
    $ref: ./openapi/records.yaml#/paths/photos
  /photos/{id}:
    $ref: ./openapi/records.yaml#/paths/photo
  /maps:
    $ref: ./openapi/records.yaml#/paths/maps
  /maps/{id}:
    $ref: ./openapi/records.yaml#/paths/lashMap
  /looks:
    $ref: ./openapi/records.yaml#/paths/looks
  /looks/{id}:
    $ref: ./openapi/records.yaml#/paths/look
  /inspirations:
    $ref: ./openapi/records.yaml#/paths/inspirations
  /inspirations/{id}:
    $ref: ./openapi/records.yaml#/paths/inspiration
  /services:
    $ref: ./openapi/records.yaml#/paths/services
  /services/{id}:
    $ref: ./openapi/records.yaml#/paths/service
  /consultations:
    $ref: ./openapi/records.yaml#/paths/consultations
  /consultations/{id}:
    $ref: ./openapi/records.yaml#/paths/consultation
  /sync:
    $ref: ./openapi/records.yaml#/paths/sync
  /styles:
    $ref: ./openapi/catalogue.yaml#/paths/styles
  /templates:
    $ref: ./openapi/catalogue.yaml#/paths/templates
  /analyses:
    $ref: ./openapi/analyses.yaml#/paths/analyses
  /analyses/{id}:
    $ref: ./openapi/analyses.yaml#/paths/analysis
  /analyses/{id}/styles:
    $ref: ./openapi/analyses.yaml#/paths/styleFits
  /availability:
    $ref: ./openapi/booking.yaml#/paths/availability
  /availability/conflicts:
    $ref: ./openapi/booking.yaml#/paths/availabilityConflicts
  /slots:
    $ref: ./openapi/booking.yaml#/paths/slots
  /appointments:
    $ref: ./openapi/booking.yaml#/paths/appointments
  /appointments/{id}:
    $ref: ./openapi/booking.yaml#/paths/appointment
  /appointments/{id}/resend-emails:
    $ref: ./openapi/booking.yaml#/paths/appointmentEmails
  /calendars:
    $ref: ./openapi/calendars.yaml#/paths/connections
  /calendars/busy-blocks:
    $ref: ./openapi/calendars.yaml#/paths/busyBlocks
  /calendars/google:
    $ref: ./openapi/calendars.yaml#/paths/google
  /calendars/google/sync:
    $ref: ./openapi/calendars.yaml#/paths/googleSync
  /calendars/devices/{id}:
    $ref: ./openapi/calendars.yaml#/paths/device
  /studio:
    $ref: ./openapi/studio.yaml#/paths/studio
  /studio/slug-availability:
    $ref: ./openapi/studio.yaml#/paths/slugAvailability
  /public/studio/{slug}:
    $ref: ./openapi/studio.yaml#/paths/publicStudio
  /public/studio/{slug}/showcase/{mediaId}:
    $ref: ./openapi/studio.yaml#/paths/showcaseImage
  /public/studio/{slug}/slots:
    $ref: ./openapi/studio.yaml#/paths/publicSlots
  /public/studio/{slug}/bookings:
    $ref: ./openapi/studio.yaml#/paths/publicBookings
  /public/studio/{slug}/analyses:
    $ref: ./openapi/studio.yaml#/paths/publicAnalyses
  /public/analyses/{token}:
    $ref: ./openapi/studio.yaml#/paths/publicAnalysis
  /public/analyses/{token}/styles/{style}:
    $ref: ./openapi/studio.yaml#/paths/publicAnalysisImage
  /public/bookings/{token}:
    $ref: ./openapi/studio.yaml#/paths/publicBooking
  /public/bookings/{token}/slots:
    $ref: ./openapi/studio.yaml#/paths/publicBookingSlots
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
