import type { Locale } from '../common/schemas.js';

export interface MailContent {
  subject: string;
  paragraphs: string[];
}

interface MailTemplates {
  signInCode(values: { code: string; minutes: number }): MailContent;
  invite(values: { sender: string; project: string; canEdit: boolean }): MailContent;
  instruction(values: {
    sender: string;
    project: string;
    subject: string;
    body: string;
  }): MailContent;
}

/** Mail is plain text, so users' text needs no escaping. */
export const MAIL_TEMPLATES: Record<Locale, MailTemplates> = {
  en: {
    signInCode: ({ code, minutes }) => ({
      subject: 'Your Mizuito sign-in code',
      paragraphs: [
        'Enter this code in Mizuito to sign in:',
        code,
        `It works once, for ${minutes} minutes. If you did not ask for it, you can ignore this e-mail.`,
      ],
    }),
    invite: ({ sender, project, canEdit }) => ({
      subject: `${sender} invited you to ${project} on Mizuito`,
      paragraphs: [
        `${sender} shared the site “${project}” with you. You can ${canEdit ? 'view and edit' : 'view'} its schedule, daily reports and instructions.`,
        'Open Mizuito and sign in with this e-mail address to see it.',
      ],
    }),
    instruction: ({ sender, project, subject, body }) => ({
      subject: `[${project}] Instruction: ${subject}`,
      paragraphs: [
        `${sender} sent you an instruction.`,
        subject,
        body,
        'Open it in Mizuito to confirm that you received it.',
      ],
    }),
  },
  ja: {
    signInCode: ({ code, minutes }) => ({
      subject: 'Mizuito ログイン用の確認コード',
      paragraphs: [
        'Mizuito に次の確認コードを入力してください。',
        code,
        `有効期限は${minutes}分で、1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。`,
      ],
    }),
    invite: ({ sender, project, canEdit }) => ({
      subject: `${sender}さんから Mizuito の現場「${project}」に招待されました`,
      paragraphs: [
        `${sender}さんが現場「${project}」を共有しました。工程表・工事日報・作業指示を${canEdit ? '閲覧・編集' : '閲覧'}できます。`,
        'Mizuito を開き、このメールアドレスでログインしてください。',
      ],
    }),
    instruction: ({ sender, project, subject, body }) => ({
      subject: `【${project}】作業指示：${subject}`,
      paragraphs: [
        `${sender}さんから作業指示が届きました。`,
        subject,
        body,
        'Mizuito で内容を確認し、「受領する」を押してください。',
      ],
    }),
  },
  zh: {
    signInCode: ({ code, minutes }) => ({
      subject: 'Mizuito 登录验证码',
      paragraphs: [
        '请在 Mizuito 中输入以下验证码：',
        code,
        `验证码${minutes}分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。`,
      ],
    }),
    invite: ({ sender, project, canEdit }) => ({
      subject: `${sender}邀请您加入 Mizuito 工地“${project}”`,
      paragraphs: [
        `${sender}与您共享了工地“${project}”。您可以${canEdit ? '查看和编辑' : '查看'}进度计划、施工日志和施工指令。`,
        '请打开 Mizuito，使用此邮箱地址登录。',
      ],
    }),
    instruction: ({ sender, project, subject, body }) => ({
      subject: `【${project}】施工指令：${subject}`,
      paragraphs: [
        `${sender}向您发出了一条施工指令。`,
        subject,
        body,
        '请在 Mizuito 中查看并签收。',
      ],
    }),
  },
  ko: {
    signInCode: ({ code, minutes }) => ({
      subject: 'Mizuito 로그인 인증 코드',
      paragraphs: [
        'Mizuito에 아래 인증 코드를 입력하세요.',
        code,
        `${minutes}분 동안 한 번만 사용할 수 있습니다. 요청하지 않으셨다면 이 메일을 무시하세요.`,
      ],
    }),
    invite: ({ sender, project, canEdit }) => ({
      subject: `${sender} 님이 Mizuito의 ‘${project}’ 현장에 초대했습니다`,
      paragraphs: [
        `${sender} 님이 ‘${project}’ 현장을 공유했습니다. 공정표, 작업일보, 작업 지시를 ${canEdit ? '보고 편집할' : '볼'} 수 있습니다.`,
        'Mizuito를 열고 이 이메일 주소로 로그인하세요.',
      ],
    }),
    instruction: ({ sender, project, subject, body }) => ({
      subject: `[${project}] 작업 지시: ${subject}`,
      paragraphs: [
        `${sender} 님이 작업 지시를 보냈습니다.`,
        subject,
        body,
        'Mizuito에서 내용을 보고 수신 확인을 해 주세요.',
      ],
    }),
  },
  es: {
    signInCode: ({ code, minutes }) => ({
      subject: 'Tu código de acceso a Mizuito',
      paragraphs: [
        'Introduce este código en Mizuito para iniciar sesión:',
        code,
        `Sirve una sola vez y caduca en ${minutes} minutos. Si no lo has pedido, ignora este correo.`,
      ],
    }),
    invite: ({ sender, project, canEdit }) => ({
      subject: `${sender} te ha invitado a ${project} en Mizuito`,
      paragraphs: [
        `${sender} ha compartido contigo la obra «${project}». Puedes ${canEdit ? 'ver y editar' : 'ver'} su cronograma, sus partes diarios y sus instrucciones.`,
        'Abre Mizuito e inicia sesión con esta dirección de correo.',
      ],
    }),
    instruction: ({ sender, project, subject, body }) => ({
      subject: `[${project}] Instrucción: ${subject}`,
      paragraphs: [
        `${sender} te ha enviado una instrucción.`,
        subject,
        body,
        'Ábrela en Mizuito para confirmar que la has recibido.',
      ],
    }),
  },
};
