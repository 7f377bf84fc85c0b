import com.facebook.react.modules.network.CookieJarContainer
import com.facebook.react.modules.network.OkHttpClientProvider
import java.io.IOException
import okhttp3.Call
import okhttp3.ConnectionPool
import okhttp3.CookieJar
import okhttp3.EventListener
import okhttp3.Protocol

// React Native and Expo cast the client's jar to a container and put a real jar in it.
private object NoCookies : CookieJarContainer, CookieJar by CookieJar.NO_COOKIES {
  override fun setCookieJar(cookieJar: CookieJar) = Unit

  override fun removeCookieJar() = Unit
}

// A carrier that drops one connection without a word has usually dropped the idle ones too.
private class CloseIdleConnectionsOnFailure(private val pool: ConnectionPool) : EventListener() {
  override fun callFailed(call: Call, ioe: IOException) = pool.evictAll()
}

private fun setUpHttpClient() {
  val pool = ConnectionPool()
  OkHttpClientProvider.setOkHttpClientFactory {
    // A builder made without a Context has no disk cache.
    OkHttpClientProvider.createClientBuilder()
      .cookieJar(NoCookies)
      .followRedirects(false)
      // When the app gives up on a request, HTTP/1.1 closes its connection. HTTP/2 would keep it, dead or not.
      .protocols(listOf(Protocol.HTTP_1_1))
      .connectionPool(pool)
      .eventListener(CloseIdleConnectionsOnFailure(pool))
      .build()
  }
}
