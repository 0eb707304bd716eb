//! The text of every mail, in four languages. Users' text goes only into the body.

use std::time::Duration;

use super::Mail;
use crate::auth::codes::CODE_LIFETIME;
use crate::language::Language;

const NOTICE_DELIVERY_TIMEOUT: Duration = Duration::from_hours(24);

#[derive(Clone, Copy)]
pub enum MailTemplate<'a> {
    RegistrationCode { code: &'a str },
    PasswordResetCode { code: &'a str },
    AccountExists,
    RestaurantApproved { name: &'a str },
    RestaurantRejected { name: &'a str, reason: &'a str },
    RestaurantHidden { name: &'a str, reason: &'a str },
}

type SubjectAndBody = (&'static str, String);

impl MailTemplate<'_> {
    pub fn build_mail(self, recipient: &str, language: Language) -> Mail {
        let (subject, body) = match language {
            Language::Kaa => self.render_karakalpak(),
            Language::Uz => self.render_uzbek(),
            Language::Ru => self.render_russian(),
            Language::En => self.render_english(),
        };
        let delivery_timeout = match self {
            Self::RegistrationCode { .. }
            | Self::PasswordResetCode { .. }
            | Self::AccountExists => CODE_LIFETIME,
            _ => NOTICE_DELIVERY_TIMEOUT,
        };
        Mail {
            recipient: recipient.to_owned(),
            subject: format!("Piyola: {subject}"),
            body,
            delivery_timeout,
        }
    }

    fn render_karakalpak(self) -> SubjectAndBody {
        let code_note = "Kod 15 minut dawamında jaramlı. \
                         Eger siz onı soramaǵan bolsańız, bul xatqa itibar bermeń.";
        match self {
            Self::RegistrationCode { code } => (
                "akkaunt jaratıw kodı",
                format!(
                    "Akkaunt jaratıw ushın qosımshaǵa usı kodtı kirgiziń:\n\n{code}\n\n{code_note}"
                ),
            ),
            Self::PasswordResetCode { code } => (
                "paroldi tiklew kodı",
                format!(
                    "Jańa parol ornatıw ushın qosımshaǵa usı kodtı kirgiziń:\n\n\
                     {code}\n\n{code_note}"
                ),
            ),
            Self::AccountExists => (
                "sizde akkaunt bar",
                "Bul elektron pochta ushın akkaunt aldın jaratılǵan. \
                 Qosımshada akkauntıńızǵa kiriń yamasa paroldi umıtqan bolsańız, onı tikleń."
                    .to_owned(),
            ),
            Self::RestaurantApproved { name } => (
                "restoranıńız tastıyıqlandı",
                format!(
                    "«{name}» tastıyıqlandı. \
                     Endi qonaqlar onı Piyolada kóredi hám stollardıń QR kodları isleydi."
                ),
            ),
            Self::RestaurantRejected { name, reason } => (
                "restoranıńız tastıyıqlanbadı",
                format!(
                    "«{name}» tastıyıqlanbadı. \
                     Qosımshada maǵlıwmatlardı dúzetip, qayta jiberiń.\n\nSebep: {reason}"
                ),
            ),
            Self::RestaurantHidden { name, reason } => (
                "restoranıńız jasırıldı",
                format!(
                    "«{name}» jasırıldı. Kurator onı qayta tiklemegenshe, qonaqlar onı kórmeydi \
                     hám stollardıń QR kodları islemeydi.\n\nSebep: {reason}"
                ),
            ),
        }
    }

    fn render_uzbek(self) -> SubjectAndBody {
        let code_note = "Kod 15 daqiqa amal qiladi. \
                         Agar uni siz soʻramagan boʻlsangiz, bu xatga eʼtibor bermang.";
        match self {
            Self::RegistrationCode { code } => (
                "hisob yaratish kodi",
                format!(
                    "Hisob yaratish uchun ilovaga ushbu kodni kiriting:\n\n{code}\n\n{code_note}"
                ),
            ),
            Self::PasswordResetCode { code } => (
                "parolni tiklash kodi",
                format!(
                    "Yangi parol oʻrnatish uchun ilovaga ushbu kodni kiriting:\n\n\
                     {code}\n\n{code_note}"
                ),
            ),
            Self::AccountExists => (
                "sizda hisob bor",
                "Bu e-pochta uchun hisob avval yaratilgan. \
                 Ilovada hisobingizga kiring yoki parolni unutgan boʻlsangiz, uni tiklang."
                    .to_owned(),
            ),
            Self::RestaurantApproved { name } => (
                "restoraningiz tasdiqlandi",
                format!(
                    "«{name}» tasdiqlandi. \
                     Endi mehmonlar uni Piyolada koʻradi va stollarning QR kodlari ishlaydi."
                ),
            ),
            Self::RestaurantRejected { name, reason } => (
                "restoraningiz tasdiqlanmadi",
                format!(
                    "«{name}» tasdiqlanmadi. \
                     Ilovada maʼlumotlarni tuzatib, qayta joʻnating.\n\nSabab: {reason}"
                ),
            ),
            Self::RestaurantHidden { name, reason } => (
                "restoraningiz yashirildi",
                format!(
                    "«{name}» yashirildi. Kurator uni qayta tiklamaguncha mehmonlar uni koʻrmaydi \
                     va stollarning QR kodlari ishlamaydi.\n\nSabab: {reason}"
                ),
            ),
        }
    }

    fn render_russian(self) -> SubjectAndBody {
        let code_note = "Код действует 15 минут. \
                         Если вы его не запрашивали, не обращайте внимания на это письмо.";
        match self {
            Self::RegistrationCode { code } => (
                "код для регистрации",
                format!(
                    "Чтобы создать аккаунт, введите этот код в приложении:\n\n\
                     {code}\n\n{code_note}"
                ),
            ),
            Self::PasswordResetCode { code } => (
                "код для сброса пароля",
                format!(
                    "Чтобы задать новый пароль, введите этот код в приложении:\n\n\
                     {code}\n\n{code_note}"
                ),
            ),
            Self::AccountExists => (
                "у вас уже есть аккаунт",
                "Аккаунт с этим адресом уже существует. \
                 Войдите в него в приложении или сбросьте пароль, если забыли его."
                    .to_owned(),
            ),
            Self::RestaurantApproved { name } => (
                "ваше заведение одобрено",
                format!(
                    "Заведение «{name}» одобрено. \
                     Теперь гости видят его в Piyola, а QR-коды столов работают."
                ),
            ),
            Self::RestaurantRejected { name, reason } => (
                "ваше заведение не одобрено",
                format!(
                    "Заведение «{name}» не одобрено. \
                     Исправьте данные в приложении и отправьте их снова.\n\nПричина: {reason}"
                ),
            ),
            Self::RestaurantHidden { name, reason } => (
                "ваше заведение скрыто",
                format!(
                    "Заведение «{name}» скрыто. Пока куратор его не восстановит, гости его \
                     не видят, а QR-коды столов не работают.\n\nПричина: {reason}"
                ),
            ),
        }
    }

    fn render_english(self) -> SubjectAndBody {
        let code_note = "The code is valid for 15 minutes. \
                         If you didn't ask for it, you can ignore this message.";
        match self {
            Self::RegistrationCode { code } => (
                "your registration code",
                format!(
                    "Enter this code in the app to create your account:\n\n{code}\n\n{code_note}"
                ),
            ),
            Self::PasswordResetCode { code } => (
                "your password reset code",
                format!(
                    "Enter this code in the app to set a new password:\n\n{code}\n\n{code_note}"
                ),
            ),
            Self::AccountExists => (
                "you already have an account",
                "This e-mail address already has an account. \
                 Sign in from the app, or reset your password there if you have forgotten it."
                    .to_owned(),
            ),
            Self::RestaurantApproved { name } => (
                "your restaurant is approved",
                format!(
                    "“{name}” is approved. \
                     Diners can now find it in Piyola, and its table codes work."
                ),
            ),
            Self::RestaurantRejected { name, reason } => (
                "your restaurant was not approved",
                format!(
                    "“{name}” was not approved. \
                     Correct it in the app and submit it again.\n\nReason: {reason}"
                ),
            ),
            Self::RestaurantHidden { name, reason } => (
                "your restaurant is hidden",
                format!(
                    "“{name}” is hidden. Until a curator restores it, diners can't find it \
                     and its table codes don't work.\n\nReason: {reason}"
                ),
            ),
        }
    }
}
