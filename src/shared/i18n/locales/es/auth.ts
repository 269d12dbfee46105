import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  fields: {
    displayName: 'Tu nombre',
    displayNameHint: 'Tu equipo lo verá en el ranking.',
    email: 'Correo',
    password: 'Contraseña',
    newPassword: 'Contraseña nueva',
    passwordHint: 'Al menos {{minLength}} caracteres.',
    code: 'Código de 6 dígitos',
    codeFormat: 'Escribe los 6 dígitos del correo.',
  },
  signIn: {
    tagline: 'Conoce tu restaurante,\nminuto a minuto.',
    submit: 'Entrar',
    forgotPassword: '¿Olvidaste tu contraseña?',
    requestLink: 'Recibir un enlace por correo',
    sessionEnded: 'Tu sesión se cerró. Entra de nuevo para continuar.',
    newHere: '¿Primera vez?',
    createAccount: 'Crea una cuenta',
  },
  signUp: {
    title: 'Crea tu cuenta',
    message: 'Después podrás crear un equipo o unirte a uno.',
    submit: 'Crear cuenta',
  },
  sign_in: {
    title: 'Entra con tu correo',
    message: 'Te enviaremos un enlace y un código. No necesitas contraseña.',
    send: 'Enviar enlace',
    sent: 'Si {{email}} tiene una cuenta, le enviamos un enlace y un código. Sirven por 10 minutos.',
  },
  reset_password: {
    title: 'Cambia tu contraseña',
    message: 'Te enviaremos un código para que elijas una nueva.',
    send: 'Enviar código',
    sent: 'Si {{email}} tiene una cuenta, le enviamos un código. Al cambiar la contraseña se cierra tu sesión en otros teléfonos.',
  },
  code: {
    title: 'Revisa tu correo',
    resend: 'Enviarlo de nuevo',
    resent: 'Enviado. Usa el correo más reciente.',
    changeEmail: 'Usar otro correo',
  },
  password: {
    save: 'Guardar contraseña',
    saved: 'Contraseña guardada.',
    offerTitle: 'Elige una contraseña nueva',
    offerMessage:
      'Tu correo no estaba confirmado hasta ahora. Para proteger tu cuenta, quitamos la contraseña anterior y cerramos la sesión en otros teléfonos.',
    skip: 'Ahora no',
  },
  switchAccount: {
    title: '¿Cambiar de cuenta?',
    message: 'Este enlace es para {{email}}. Primero se cerrará tu sesión.',
    confirm: 'Cambiar',
  },
  pendingInvite:
    'Te invitaron a un equipo. Entra o crea una cuenta para unirte.',
  crash: {
    title: 'Algo salió mal',
    message:
      'Truebite tuvo un problema. Tus respuestas guardadas están a salvo.',
    restart: 'Volver a empezar',
  },
  errors: {
    invalid_email: 'Escribe un correo como nombre@ejemplo.com.',
    email_taken: 'Este correo ya tiene una cuenta. Inicia sesión.',
    invalid_credentials: 'El correo y la contraseña no coinciden.',
    wrong_password: 'Esa no es tu contraseña actual.',
    invalid_code:
      'El código es incorrecto o ya venció. Revísalo o pide uno nuevo.',
  },
};
